import {v4 as createId} from 'uuid';
import {saveStory} from '../../src/queries/stories';

const STORIES = [
  {
    kind: 'story',
    en: [
      'Every Friday the mabkhara went around the house before prayer. One breath of oud and I am eight again, holding my sleeve over the smoke.',
      'Our old house',
    ],
    ar: [
      'كل جمعة كانت المبخرة تطوف البيت قبل الصلاة. نفحة عود واحدة تعيدني إلى الثامنة، وكمّي فوق الدخان.',
      'بيتنا القديم',
    ],
  },
  {
    kind: 'quote',
    en: ['Good perfume arrives after you and leaves after you.', 'Grandmother'],
    ar: ['الطيب الجيد يصل بعدك ويغادر بعدك.', 'جدتي'],
  },
];

export async function insertSampleStories({
  database,
  profileId,
  language,
  getTimestamp,
}) {
  for (const [index, story] of STORIES.entries()) {
    const [text, source] = story[language];
    await saveStory(
      database,
      profileId,
      {id: createId(), kind: story.kind, text, source},
      getTimestamp(index * 9),
    );
  }
}
