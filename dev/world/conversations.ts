import type { ChatSeed, MessageSeed } from '../../test/loopback/controls';
import { styled } from '../../test/loopback/styled';
import { fieldLog } from './fieldLog';
import type { FileName } from './media';
import { weekendTides, type Person } from './people';
import { sightings } from './sightings';

export type Line = [
  minutesAgo: number,
  from: Person,
  content: string | (Omit<MessageSeed, 'from'> & { fileName?: FileName }),
];

export interface Conversation extends Omit<
  ChatSeed,
  'members' | 'pinnedBy' | 'unread'
> {
  members: Person[];
  lines: Line[];
  pinnedBy?: Person[];
  unread?: [Person, number][];
}

const HOUR = 60;
const DAY = 24 * HOUR;
const walkers: Person[] = [
  'theo',
  'maya',
  'giulia',
  'mateo',
  'camille',
  'jonas',
];

export const conversations: Conversation[] = [
  {
    kind: 'private',
    members: ['maya', 'theo'],
    pinnedBy: ['maya'],
    lines: [
      [DAY + 95, 'theo', 'Did you get the scope back from the repair place?'],
      [
        DAY + 90,
        'maya',
        'This morning. They replaced the focus wheel and only charged for the part',
      ],
      [DAY + 88, 'theo', 'That never happens. Never go anywhere else'],
      [34, 'theo', 'Forecast for Saturday has cleared up ☀️'],
      [31, 'maya', 'Finally! Early train, then?'],
      [
        29,
        'theo',
        'The 7:12 gets us to the estuary an hour before high tide, so everything should be pushed right up to the hide',
      ],
      [26, 'maya', 'I’ll bring the flask if you bring the cinnamon buns'],
      [25, 'theo', { text: 'Deal', answers: -1, reactions: ['🤝'] }],
    ],
  },
  {
    kind: 'group',
    title: 'Saturday Walkers',
    about: 'One walk a week, whatever the weather.',
    members: walkers,
    unread: [['maya', 3]],
    lines: [
      [
        9 * DAY,
        'theo',
        { action: { _: 'messageActionChatCreate', title: 'Saturday Walkers' } },
      ],
      [
        2 * HOUR,
        'theo',
        {
          text: 'This week: the sea wall out to the old lighthouse. About 11 km, all flat\nhttps://example.org/sea-wall',
          page: {
            url: 'https://example.org/sea-wall',
            siteName: 'Coast Paths',
            title: 'The sea wall and the old lighthouse',
            description:
              'A level walk between saltmarsh and grazing, with two hides and a café at the far end.',
          },
          isPinned: true,
          reactions: ['', '👍', '❤', '👍', '👍'],
        },
      ],
      [110, 'maya', 'Count me in'],
      [104, 'jonas', 'Is the path open again after the flood?'],
      [
        101,
        'theo',
        {
          text: 'Since Monday. Muddy by the sluice, so wear boots',
          answers: -1,
          isPinned: true,
        },
      ],
      [
        100,
        'theo',
        {
          media: {
            _: 'messageMediaGeo',
            geo: { _: 'geoPoint', lat: 52.97, long: 0.85 },
          },
        },
      ],
      [14, 'camille', 'I can take three people from the station'],
      [12, 'giulia', 'One seat for me, please 🙋‍♀️'],
      [8, 'mateo', 'And I’ve booked the café for one o’clock'],
    ],
  },
  {
    kind: 'private',
    members: ['maya', 'giulia'],
    unread: [['maya', 3]],
    lines: [
      [
        3 * DAY,
        'maya',
        'Write to me in Italian from now on, I need the practice',
      ],
      [
        52,
        'giulia',
        'Va bene! Domenica mia nonna compie novant’anni e facciamo un pranzo in giardino.',
      ],
      [
        52,
        'giulia',
        styled(
          'Si comincia ',
          ['all’una in punto', { _: 'messageEntityBold' }],
          ', ecco ',
          [
            'come arrivare',
            { _: 'messageEntityTextUrl', url: 'https://example.org/mappa' },
          ],
          '. Il cancello si apre con ',
          ['1937A', { _: 'messageEntityCode' }],
          '. ',
          ['Non dirle', { _: 'messageEntityItalic' }],
          ' che ',
          ['viene anche la banda', { _: 'messageEntitySpoiler' }],
          '!',
        ),
      ],
      [51, 'giulia', 'Ti va di venire? Non portare niente, solo molta fame.'],
    ],
  },
  {
    kind: 'private',
    members: ['maya', 'mateo'],
    lines: [
      [
        DAY + 200,
        'mateo',
        'Ya tengo las llaves del piso nuevo. ¿Me echas una mano con las cajas el viernes por la tarde?',
      ],
      [DAY + 180, 'maya', '¡Claro! After five works for me'],
    ],
  },
  {
    kind: 'private',
    members: ['maya', 'camille'],
    lines: [
      [
        2 * DAY,
        'camille',
        'J’ai enfin terminé le livre que tu m’as prêté. Je te le rends samedi, avec un pot de confiture pour me faire pardonner.',
      ],
    ],
  },
  {
    kind: 'private',
    members: ['maya', 'jonas'],
    lines: [
      [
        4 * DAY,
        'jonas',
        'Kurze Info von der Hausverwaltung: Am Dienstag wird zwischen 9 und 13 Uhr das Wasser abgestellt, weil im Keller ein Ventil getauscht wird. Die Fahrräder müssen bis Montagabend aus dem Flur. Soll ich deins mit in den Hof stellen?',
      ],
    ],
  },
  {
    kind: 'private',
    members: ['theo', 'mateo'],
    lines: [
      [
        DAY,
        'mateo',
        styled(
          'The warden wrote back:\n',
          [
            'The gate stays open until dusk. Please close it behind you.',
            { _: 'messageEntityBlockquote' },
          ],
          '\nShe wants counts in this form:\n',
          ['species,count\ncurlew,310', { _: 'messageEntityPre' }],
          '\nCan you tell @mayalind?',
        ),
      ],
      [DAY - 5, 'mateo', 'And this came from the ringing station in Aqaba:'],
      [
        DAY - 5,
        'mateo',
        'رأينا الطائر ذا الحلقة الصفراء هذا الصباح.\nإنه بخير!',
      ],
    ],
  },
  {
    kind: 'channel',
    title: 'Estuary Notes',
    username: 'estuary_notes',
    allowedReactions: ['👍', '❤', '🕊'],
    members: ['camille', ...walkers],
    unread: [
      ['maya', 1],
      ['theo', 1],
    ],
    lines: [
      [
        6 * DAY,
        'camille',
        'The north hide has reopened, with a new roof and a ramp. Thank you to everyone who carried planks.',
      ],
      [
        2 * DAY,
        'camille',
        'Monthly count\n\nKnot: 4,200\nBrent goose: 860\nCurlew: 310\nAvocet: 74',
      ],
      [
        3 * HOUR,
        'camille',
        {
          fileName: 'mist',
          text: 'A flock of about two hundred linnets is feeding on the saltmarsh, best seen from the second gate.',
        },
      ],
    ],
  },
  {
    kind: 'private',
    members: ['maya', 'tides'],
    lines: [
      [5 * HOUR, 'maya', '/weekend'],
      [5 * HOUR, 'tides', weekendTides],
    ],
  },
  {
    kind: 'private',
    members: ['maya'],
    lines: [
      [12 * DAY, 'maya', 'Lens cloth, spare batteries, the green notebook'],
    ],
  },
  { kind: 'group', title: 'Sightings', members: walkers, lines: sightings },
  {
    kind: 'supergroup',
    title: 'Field Log',
    members: walkers,
    lines: [
      ...fieldLog(walkers, 5000),
      [
        330,
        'jonas',
        {
          text: 'Five thousand notes since this one. #milestone',
          answers: 0,
          reactions: ['🎉', '', '🎉'],
        },
      ],
    ],
  },
];
