/**
 * The commonest Hindi abuse, in both scripts. It leaves out spellings that are also names, such as
 * Chutia (a community of Assam) and Lund. Operators add their own with `REVIEW_WORDS_FILE`.
 */
export const HINDI_ABUSE = [
  ...['madarchod', 'maderchod', 'मादरचोद'],
  ...['behenchod', 'bhenchod', 'benchod', 'बहनचोद', 'भेनचोद'],
  ...['bhosdike', 'bhosadike', 'bhosdi', 'भोसड़ीके', 'भोसडीके', 'भोसड़ी'],
  ...['chutiya', 'chutiye', 'चूतिया', 'चूतिये'],
  ...['gaandu', 'गांडू', 'रंडी', 'लंड', 'chudai', 'चुदाई'],
];
