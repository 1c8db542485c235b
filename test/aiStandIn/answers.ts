// One fixed answer for each action and language.

export const ANSWERS = {
  translate: {
    en: 'This is a sample translation, and it is the same for every message.',
    it: 'Questa è una traduzione di esempio, ed è uguale per ogni messaggio.',
    es: 'Esta es una traducción de ejemplo, y es la misma para cada mensaje.',
    fr: 'Ceci est un exemple de traduction, le même pour chaque message.',
    de: 'Dies ist eine Beispielübersetzung und für jede Nachricht gleich.',
  },
  summarise: {
    en: 'This is a sample summary, and it is the same for every message.',
    it: 'Questo è un riassunto di esempio, ed è uguale per ogni messaggio.',
    es: 'Este es un resumen de ejemplo, y es el mismo para cada mensaje.',
    fr: 'Ceci est un exemple de résumé, le même pour chaque message.',
    de: 'Dies ist eine Beispielzusammenfassung und für jede Nachricht gleich.',
  },
  draft: {
    en: 'Thank you for the message! This is a sample reply.',
    it: 'Grazie per il messaggio! Questa è una risposta di esempio.',
    es: '¡Gracias por el mensaje! Esta es una respuesta de ejemplo.',
    fr: 'Merci pour le message ! Ceci est un exemple de réponse.',
    de: 'Danke für die Nachricht! Dies ist eine Beispielantwort.',
  },
};

const LANGUAGES = {
  English: 'en',
  Italian: 'it',
  Spanish: 'es',
  French: 'fr',
  German: 'de',
} as const;
const ORDER = new RegExp(
  `(Translate|Summarise|Draft) [^.]* (${Object.keys(LANGUAGES).join('|')})\\.`,
);
const MARKED = /<m(\d+)>[^]*?<\/m\1>|<m\d+\/>/g;

/** A translation ends with the message's marked parts, unchanged, so that formatting can be seen. */
export function cannedAnswer(system: string, text: string) {
  const [, verb = 'Translate', language = 'English'] = ORDER.exec(system) ?? [];
  const action = verb.toLowerCase() as keyof typeof ANSWERS;
  const answer = ANSWERS[action][LANGUAGES[language as keyof typeof LANGUAGES]];
  const marked = action === 'translate' ? text.match(MARKED) : null;
  return [answer, ...(marked ?? [])].join(' ');
}
