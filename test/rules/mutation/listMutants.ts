export interface Mutant {
  /** The collection of the `match` block that contains the loosened `allow`. */
  collection: string;
  description: string;
  rules: string;
}

const ALLOW_STATEMENT = /(allow [a-z, ]+): if ([^;]+);/g;
const MATCH_HEADER = /match \S*\/(\w+)\/\{\w+\} \{/g;

function countCharacter(text: string, character: string) {
  return text.split(character).length - 1;
}

/** Splits `condition` at each `&&` outside parentheses. */
function splitConjuncts(condition: string) {
  const conjuncts: string[] = [];
  let pendingParts: string[] = [];
  for (const part of condition.replace(/\s+/g, ' ').split(' && ')) {
    pendingParts.push(part);
    const conjunct = pendingParts.join(' && ');
    if (countCharacter(conjunct, '(') !== countCharacter(conjunct, ')')) continue;
    conjuncts.push(conjunct);
    pendingParts = [];
  }
  return conjuncts;
}

/** Drops each conjunct in turn. A single condition is opened to every member or, if it already is, to everyone. */
function listLooserConditions(condition: string) {
  const conjuncts = splitConjuncts(condition);
  if (conjuncts.length === 1) {
    const looserCondition = condition === 'isSignedIn()' ? 'true' : 'isSignedIn()';
    return [{ looserCondition, change: `if ${looserCondition}` }];
  }
  return conjuncts.map((conjunct, index) => ({
    looserCondition: conjuncts.toSpliced(index, 1).join(' && '),
    change: `without ${conjunct}`,
  }));
}

/** Returns copies of `rules`, each with one `allow` statement loosened in one way. */
export function listMutants(rules: string): Mutant[] {
  return [...rules.matchAll(ALLOW_STATEMENT)].flatMap((match) => {
    const [statement, header, condition = ''] = match;
    const prefix = rules.slice(0, match.index);
    const suffix = rules.slice(match.index + statement.length);
    const collection = [...prefix.matchAll(MATCH_HEADER)].at(-1)?.[1] ?? '';
    return listLooserConditions(condition).map(({ looserCondition, change }) => ({
      collection,
      description: `line ${countCharacter(prefix, '\n') + 1}, ${collection}: ${header} ${change}`,
      rules: `${prefix}${header}: if ${looserCondition};${suffix}`,
    }));
  });
}
