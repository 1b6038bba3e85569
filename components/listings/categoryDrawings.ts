import type { CategoryId } from '@/data/categories';

/** SVG paths in a 100 × 100 box, painted in this order. */
interface CategoryDrawing {
  tone: 'accent' | 'danger' | 'success' | 'warning';
  /** Outlined and filled with the page colour. */
  body: string;
  /** Filled with the tone. */
  solid: string;
  /** Stroked only. */
  lines: string;
}

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0z`;
}

export const CATEGORY_DRAWINGS: Record<CategoryId, CategoryDrawing> = {
  electronics: {
    tone: 'accent',
    body: 'M27 55v-6a23 23 0 0 1 46 0v6h-4v-6a19 19 0 0 0-38 0v6zM34 53h-4a6 6 0 0 0-6 6v6a6 6 0 0 0 6 6h4zM66 53h4a6 6 0 0 1 6 6v6a6 6 0 0 1-6 6h-4z',
    solid: 'M34 53a3 3 0 0 1 6 0v18a3 3 0 0 1-6 0zM60 53a3 3 0 0 1 6 0v18a3 3 0 0 1-6 0z',
    lines: 'M46 59v6M50 55v14M54 58v8',
  },
  fashion: {
    tone: 'danger',
    body: 'M41 28 30 32 21 45l9 6 4-5v28h32V46l4 5 9-6-9-13-11-4q-9 4-18 0z',
    solid: 'M41 28q9 4 18 0a9 8 0 0 1-18 0zM34 52h32v3H34zM34 60h32v3H34z',
    lines: 'M34 69h32M23.5 41.5l9 6M76.5 41.5l-9 6',
  },
  accessories: {
    tone: 'warning',
    body: 'M31 42h38l5 26a5 5 0 0 1-5 6H31a5 5 0 0 1-5-6z',
    solid: 'M31 42h38l2 11q-8 5-17 5v-4h-8v4q-9 0-17-5z',
    lines:
      'M38 42v-5a12 12 0 0 1 24 0v5M42 42v-5a8 8 0 0 1 16 0v5M46 58v5h8v-5M33 69h3m4 0h4m4 0h4m4 0h4m4 0h3',
  },
  beauty: {
    tone: 'danger',
    body: 'M30 44h20a6 6 0 0 1 6 6v18a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6V50a6 6 0 0 1 6-6zM36 39h8v5h-8zM64 47h10v11H64z',
    solid: 'M34 29h12v10H34zM62 58h14v16H62zM66 47V37l6-5v15z',
    lines: 'M31 53h18v12H31zM36 59h8',
  },
  food: {
    tone: 'success',
    body: 'M27 45h40v6a20 19 0 0 1-40 0zM23 70h48q-2 5-8 5H31q-6 0-8-5z',
    solid: 'M41 62q-1-11 13-11 0 12-13 11z',
    lines:
      'M67 48h3a6 6 0 0 1 0 12h-5M38 39c-4-5 4-6 0-11M47 39c-5-6 5-9 0-15M56 39c-4-5 4-6 0-11M41 62l-2 2',
  },
  health: {
    tone: 'success',
    body: 'M34 35h20v3q6 2 6 8v24a4 4 0 0 1-4 4H32a4 4 0 0 1-4-4V46q0-6 6-8zM71 52q-8-9 0-19 8 10 0 19z',
    solid: 'M32 27h24v8H32zM42 51h4v4h4v4h-4v4h-4v-4h-4v-4h4zM71 66q0-10 9-11 0 10-9 11z',
    lines: 'M28 47h32M28 67h32M71 42v32',
  },
  toys: {
    tone: 'accent',
    body: 'M36 40h28c9 0 12 10 14 22 1 10-9 12-14 5l-3-4H39l-3 4c-5 7-15 5-14-5 2-12 5-22 14-22z',
    solid: `M35 46h3v4h4v3h-4v4h-3v-4h-4v-3h4z${drawCircle(61, 54, 2.2)}${drawCircle(67, 49, 2.2)}`,
    lines: 'M50 40v-5c0-7 10-2 10-10M47 47h6',
  },
  books: {
    tone: 'warning',
    body: 'M50 36q-10-7-23-4v33q13-3 23 4 10-7 23-4V32q-13-3-23 4z',
    solid: 'M27 37h-4v33q15-2 27 2 12-4 27-2V37h-4v28q-13-3-23 4-10-7-23-4zM62 31.5h5V46l-2.5-3-2.5 3z',
    lines: 'M50 36v33M33 41q6-1 11 2M33 48q6-1 11 2M33 55q6-1 11 2M56 57q5-3 11-2',
  },
  music: {
    tone: 'danger',
    body: 'M22 30h38v40H22z',
    solid: `M60 31a19 19 0 0 1 0 38V56a6 6 0 0 0 0-12z${drawCircle(34, 58, 3)}${drawCircle(46, 55, 3)}M37 42l12-3v4l-12 3z`,
    lines: 'M37 58V42M49 55V39',
  },
  home: {
    tone: 'warning',
    body: 'M46 52h8c8 7 10 15 4 23H42c-6-8-4-16 4-23z',
    solid: 'M39 25h22l9 21H30z',
    lines: 'M50 46v6M39 63h22M39 67h22M65 46v8m0 2v1M30 75h40',
  },
  sports: {
    tone: 'success',
    body: `M50 35 77 72H23z${drawCircle(70, 37, 5)}`,
    solid: 'M50 50q3 14 11 22H39q8-8 11-22zM50 24l9 3-9 3z',
    lines: 'M50 24v26M19 72h62',
  },
  baby: {
    tone: 'accent',
    body: 'M50 48a12 12 0 1 1 16-1c10 8 6 23-8 23H42c-12 0-18-11-16-24 8 6 16 6 24 2z',
    solid: `M69 36l9 2q-3 6-9 4z${drawCircle(61, 36, 1.2)}M38 57q8 0 18-1c-1 9-15 10-18 1z`,
    lines: 'M26 76q4-3 8 0t8 0 8 0 8 0 8 0 8 0',
  },
  collectibles: {
    tone: 'accent',
    body: 'M25 34h50v40H25z',
    solid: `M30 69l12-17 9 11 6-6 13 12z${drawCircle(50, 24, 1.4)}`,
    lines: `M30 39h40v30H30zM38 34l12-10 12 10${drawCircle(60, 47, 3.5)}`,
  },
  pets: {
    tone: 'warning',
    body: 'M30 56h40l6 18H24zM40 34h20a5 5 0 1 1 7 4 5 5 0 1 1-7 4H40a5 5 0 1 1-7-4 5 5 0 1 1 7-4z',
    solid: `M29 53h42v3H29zM46 70q4-8 8 0z${drawCircle(45, 64, 1)}${drawCircle(50, 61.5, 1)}${drawCircle(55, 64, 1)}`,
    lines: 'M45 38h10',
  },
  other: {
    tone: 'accent',
    body: 'M30 49h40v25H30zM27 39h46v10H27z',
    solid: 'M46.5 39h7v35h-7z',
    lines: 'M50 39c-18 0-17-13-10-13q7 1 10 13c18 0 17-13 10-13q-7 1-10 13',
  },
};
