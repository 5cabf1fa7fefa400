/** `[title, text]` by language and kind. */
const CANNED_TEXTS = {
  en: {
    adventure: [
      'The Silent Bell',
      'The harbour bell has not rung for three nights.',
    ],
    npc: [
      'Marta the Ferrywoman',
      'She knows every crossing and asks a secret as her fare.',
    ],
    location: [
      'The Sunken Mill',
      'Its wheel still turns, although the river left long ago.',
    ],
  },
  de: {
    adventure: [
      'Die stumme Glocke',
      'Die Hafenglocke schweigt seit drei Nächten.',
    ],
    npc: [
      'Marta, die Fährfrau',
      'Sie kennt jede Furt und verlangt ein Geheimnis als Fährlohn.',
    ],
    location: [
      'Die versunkene Mühle',
      'Ihr Rad dreht sich noch, obwohl der Fluss längst fort ist.',
    ],
  },
  es: {
    adventure: [
      'La campana muda',
      'La campana del puerto lleva tres noches sin sonar.',
    ],
    npc: [
      'Marta, la barquera',
      'Conoce cada vado y cobra un secreto por el pasaje.',
    ],
    location: [
      'El molino hundido',
      'Su rueda aún gira, aunque el río se fue hace mucho.',
    ],
  },
};

const createCannedDraft = (kind, language) => {
  const [title, text] = CANNED_TEXTS[language][kind];
  return kind === 'adventure'
    ? {title, summary: text, scenes: [{title, body: text}]}
    : {title, body: text, tags: []};
};

module.exports = createCannedDraft;
