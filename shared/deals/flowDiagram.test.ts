import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { DEAL_FLOW } from './flow';

function renderFlowDiagram() {
  const edges = Object.entries(DEAL_FLOW).flatMap(([action, { from, to }]) => {
    if (!to) return [];
    const targets = to === 'stateBeforeDispute' ? DEAL_FLOW.openDispute.from : [to];
    return from.flatMap((source) => targets.map((target) => `  ${source} --> ${target}: ${action}`));
  });
  return ['stateDiagram-v2', '  [*] --> negotiating', ...edges].join('\n');
}

test('the diagram in docs/architecture.md is the flow table', () => {
  const [, diagram] = /```mermaid\n(.*?)\n```/s.exec(readFileSync('docs/architecture.md', 'utf8')) ?? [];
  expect(diagram).toBe(renderFlowDiagram());
});
