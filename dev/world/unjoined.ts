// Chats that no demo account is in: there to be found, previewed and joined.
import type { Conversation } from './conversations';

export const unjoined: Conversation[] = [
  {
    kind: 'channel',
    title: 'Coastal Birds Daily',
    username: 'coastal_birds',
    about: 'What was seen along the coast, every evening.',
    members: ['priya', 'anders'],
    lines: [
      [1500, 'priya', 'Two spoonbills on the scrape since first light.'],
      [
        60,
        'priya',
        'Ringers wanted for the spring. Join us at https://t.me/+RingingGroup',
      ],
    ],
  },
  {
    kind: 'supergroup',
    title: 'Coastal Photographers',
    username: 'coastal_photo',
    about: 'Long lenses and cold hands. Admins approve each new member.',
    admission: 'request',
    members: ['anders', 'priya'],
    lines: [
      [200, 'anders', 'Is anyone at the sea wall for sunrise?'],
      [190, 'priya', 'From about six, if the fog lifts.'],
    ],
  },
  {
    kind: 'supergroup',
    title: 'Ringing Group',
    inviteHash: 'RingingGroup',
    about: 'Nets go up on Saturdays. Beginners are welcome.',
    members: ['priya', 'anders'],
    lines: [[90, 'priya', 'Bring boots on Saturday. The reed bed is flooded.']],
  },
];
