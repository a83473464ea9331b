export interface SampleText {
  daysAgo: number;
  title?: string;
  body: string;
  /** The index of a step of the first program. */
  stepIndex?: number;
  affirmationText?: string;
}

export const SAMPLE_ENTRY_TEXTS: readonly SampleText[] = [
  {
    daysAgo: 0,
    title: "Before the house woke up",
    body: "Made tea and didn’t look at my phone. The quiet felt like something I had been saving up for.\n\nThe window was still dark, then grey, then that thin winter gold. I noticed I wasn’t planning anything. I was calm for ten whole minutes, and the day waited.\n\nI’d like to do this again tomorrow.",
  },
  {
    daysAgo: 1,
    title: "What I would tell a friend",
    body: "That being tired is not the same as failing. I would mean it, too.",
    stepIndex: 4,
  },
  { daysAgo: 3, body: "Walked the long way home. Cold hands, clear head." },
  {
    daysAgo: 6,
    title: "Saying no",
    body: "It took one sentence, and nobody was upset. I had rehearsed it for three days. Next time I’d like to stay calm enough to skip the rehearsal.",
    affirmationText: "I am calm, and I have time.",
  },
  { daysAgo: 9, title: "A word for the year", body: "Steady. Not faster, not more." },
  {
    daysAgo: 11,
    title: "The last evening of the year",
    body: "We stayed in and cooked. I read through old notes and found I had worried most about things that never came.",
  },
  { daysAgo: 11, body: "Calm sea this morning, and nobody on the beach but one very happy dog." },
  {
    daysAgo: 18,
    title: "Enough",
    body: "The table was too small and the bread was a little burnt. It was a lovely day.",
  },
];

export const SAMPLE_DRAFT_TEXTS: readonly SampleText[] = [
  { daysAgo: 0, body: "Something I keep meaning to write down about last summer" },
];

export const EXTREME_ENTRY_TEXTS: readonly SampleText[] = [
  {
    daysAgo: 1,
    title: "صباح هادئ",
    body: "استيقظت باكرًا وجلست قرب النافذة. كان الضوء ناعمًا، وشعرت أن لديّ وقتًا كافيًا لكل شيء.",
  },
  {
    daysAgo: 2,
    title: "静かな朝",
    body: "今朝は早く目が覚めて、窓のそばでお茶を飲んだ。何も計画しない十分間が、一日でいちばん穏やかな時間だった。明日もまた同じように過ごしたい。",
    stepIndex: 0,
  },
  { daysAgo: 3, body: "🌱👩‍👩‍👧‍👦🇵🇹☀️".repeat(40) },
  { daysAgo: 4, title: "W".repeat(200), body: "m".repeat(10_000) },
];
