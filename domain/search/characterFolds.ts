/**
 * Lower-case characters that Unicode does not decompose, grouped by the text that they match:
 * letters with a stroke, bar, hook or descender, ligatures, and styles of quotation mark.
 */
const VARIANTS_BY_BASE = {
  a: "ⱥ",
  b: "ƀɓƃᵬ",
  c: "ȼƈꞓ",
  d: "đðɖɗƌᵭ",
  e: "ɇ",
  f: "ƒꞙ",
  g: "ǥɠꞡ",
  h: "ħɦⱨ",
  i: "ɨ",
  j: "ȷɉɟ",
  k: "ƙꝁꝃꝅꞣⱪ",
  l: "łƚɫⱡꝉ",
  n: "ɲƞꞑꞥ",
  o: "øɵꝋ",
  p: "ᵽƥꝑ",
  q: "ɋꝗꝙ",
  r: "ɍɽꞧ",
  s: "ȿꞩ",
  t: "ŧⱦƭʈƫ",
  u: "ʉꞹ",
  v: "ʋꝟ",
  w: "ⱳ",
  y: "ɏƴ",
  z: "ƶȥɀⱬ",
  ae: "æ",
  oe: "œ",
  ss: "ß",

  ρ: "ϼ",
  σ: "ς",

  г: "ґғҕӷӻ",
  ж: "җ",
  з: "ҙ",
  и: "ҋ",
  к: "қҝҟӄԟ",
  л: "ӆԓԯ",
  м: "ӎ",
  н: "ңӈӊԩ",
  о: "ө",
  п: "ҧԥ",
  р: "ҏ",
  с: "ҫ",
  т: "ҭ",
  х: "ҳӽӿ",
  ч: "ҷҹӌ",
  ь: "ҍ",
  ү: "ұ",
  һ: "ԧ",
  ҽ: "ҿ",
  ае: "ӕ",

  "\u0627": "\u0671", // Arabic alef and alef wasla
  "\u05D5\u05D5": "\u05F0", // Yiddish double vav
  "\u05D5\u05D9": "\u05F1", // Yiddish vav yod
  "\u05D9\u05D9": "\u05F2", // Yiddish double yod

  "'": "‘’‚‛‹›′‵`´ʹʻʼʽʾʿꞌ❛❜\u1FBD\u1FBF\u05F3",
  '"': "“”„‟⹂«»″‶ʺˮ〝〞〟「」『』❝❞\u05F4",
};

export const CHARACTER_FOLDS: ReadonlyMap<string, string> = new Map(
  Object.entries(VARIANTS_BY_BASE).flatMap(([base, variants]) =>
    [...variants].map((variant) => [variant, base] as const),
  ),
);
