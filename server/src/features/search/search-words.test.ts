import { expect, test } from 'vitest';

import { searchWords } from './search-words';

test.each([
  ['Dance, #DANCE and dance!', ['dance', 'and']],
  ['#नमस्ते दुनिया।', ['नमस्ते', 'दुनिया']],
  ['வணக்கம் உலகம்', ['வணக்கம்', 'உலகம்']],
  ['Café ＴＯＵＲ', ['cafe', 'tour']],
  ["50%: it's <b>", ['50', 'it', 's', 'b']],
  ['chai☕️time', ['chai', '☕', 'time']],
  ['我喜欢跳舞', ['我', '喜欢', '跳舞']],
  ['%_\\', []],
])('finds the words of %s', (text, words) => {
  expect(searchWords(text)).toEqual(words);
});

test('the two encodings of a letter with a nukta, and a stray joiner, give one word', () => {
  expect(searchWords('\u095Bरा \u091C\u093Cरा \u091C\u093C\u200Dरा')).toHaveLength(1);
});
