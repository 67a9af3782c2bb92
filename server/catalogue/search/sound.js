const pairs = (letters, sounds) =>
  [...letters].map((letter, at) => [letter, sounds.split(' ')[at]]);

const LATIN = new Map([
  ...pairs('कखगघङचछजझञटठडढणतथदधन', 'k k g g n ch ch j j n t t d d n t t d d n'),
  ...pairs('पफबभमयरलळवशषसह', 'p f b b m y r l l v s s s h'),
  ...pairs('अआइईउऊऋएऐऑओऔ', 'a a i i u u ri e a o o o'),
  ...pairs('ािीुूृेैॅॉोौंँ', 'a i i u u ri e a a o o o n n'),
]);
// A consonant carries an "a", unless a vowel sign or the end of the word takes it away.
const WITH_VOWEL = /[क-ह](?=[ँं]|[अ-ह])/g;
const NUKTA = '\u093c';

// Applied in order.
const SAME_SOUNDS = [
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/ow/g, 'au'],
  [/w/g, 'v'],
  [/e[aei]|y/g, 'i'],
  [/oo/g, 'u'],
  [/(?<=.)h|(?<=...)e$/g, ''],
  [/(.)\1+/g, '$1'],
];

export const isHindi = (word) => /^\p{Script=Devanagari}+$/u.test(word);

const inLatin = (word) =>
  word
    .replaceAll(NUKTA, '')
    .replace(WITH_VOWEL, '$&a')
    .replace(/[^a]/g, (letter) => LATIN.get(letter) ?? '');

/** Roughly how a word is said: "crocin", "krosin" and "क्रोसिन" are all "krosin". */
export const soundOf = (word) =>
  SAME_SOUNDS.reduce(
    (sound, [letters, said]) => sound.replace(letters, said),
    isHindi(word) ? inLatin(word) : word,
  );

/** What is left of a sound for someone who is unsure of its vowels. */
export const consonantsOf = (sound) => sound.replace(/[aeiou]/g, '');
