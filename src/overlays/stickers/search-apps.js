const INITIAL_CONSONANTS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_CONSONANT = 588;

function normalizeText(text) {
  return text.normalize("NFC").toLowerCase().replace(/\s/g, "");
}

function getInitialConsonant(character) {
  const syllableIndex = character.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return INITIAL_CONSONANTS[Math.floor(syllableIndex / SYLLABLES_PER_CONSONANT)];
}

/** A consonant in `query` also matches a syllable that starts with it: "ㅋㅋㅇ" finds "카카오". */
function includesQuery(label, query) {
  const labelCharacters = label.split("");
  const queryCharacters = query.split("");
  return labelCharacters.some((_, startIndex) =>
    queryCharacters.every((character, offset) => {
      const labelCharacter = labelCharacters[startIndex + offset] ?? "";
      return character === labelCharacter || character === getInitialConsonant(labelCharacter);
    })
  );
}

/** Returns the apps whose label contains `query`, ignoring case and spaces, sorted by label. */
export function searchApps(apps, query, language) {
  const normalizedQuery = normalizeText(query);
  const { compare } = new Intl.Collator(language);
  return apps
    .filter(({ label }) => includesQuery(normalizeText(label), normalizedQuery))
    .sort((first, second) => compare(first.label, second.label));
}
