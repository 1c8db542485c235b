// A group with one of every kind of media.
import type { Line } from './conversations';

export const sightings: Line[] = [
  [
    420,
    'camille',
    { fileName: 'dawn', albumId: 1, text: 'One day from the north hide' },
  ],
  [420, 'camille', { fileName: 'noon', albumId: 1 }],
  [420, 'camille', { fileName: 'night', albumId: 1 }],
  [415, 'maya', { fileName: 'sticker' }],
  [400, 'theo', { fileName: 'video', text: 'The geese going out to roost' }],
  [396, 'mateo', { fileName: 'roundVideo' }],
  [395, 'giulia', { fileName: 'gif' }],
  [
    390,
    'theo',
    {
      poll: {
        question: 'Which wader has a bill that curves upwards?',
        options: ['Curlew', 'Avocet', 'Knot'],
        correctAnswers: [1],
        revotingDisabled: true,
        solution: 'It sweeps that bill from side to side to feed.',
        votes: [[], [], [1], [0], [1]],
      },
    },
  ],
  [380, 'camille', { fileName: 'counts' }],
  [372, 'jonas', { fileName: 'tune' }],
  [371, 'mateo', { fileName: 'dancer' }],
  [
    365,
    'maya',
    {
      poll: {
        question: 'Which mornings can you help with the count?',
        options: ['Friday', 'Saturday', 'Sunday'],
        multipleChoice: true,
        votes: [[], [], [1], [1, 2], [0, 1], [2]],
      },
    },
  ],
  [362, 'giulia', '🌞'],
  [360, 'jonas', { fileName: 'voice', text: 'Does anyone know this call?' }],
];
