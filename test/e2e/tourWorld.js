// An account that is hard on a layout: long names, right-to-left text and every kind of message.
import { drawFiles } from '../../dev/world/media';
import { styled } from '../loopback/styled';

const TRACKER = 'https://tracker.example/pixel.png';
const LONG_TITLE = 'Club of the Northern Estuary Wader and Wildfowl Counters';

export async function addTourWorld(server, newUser) {
  const ann = await newUser('Ann', {
    lastName: 'Featherstonehaugh-Cholmondeley',
  });
  const ben = await newUser('Ben', {
    lastName: 'Wolfeschlegelsteinhausenbergerdorff',
    about: 'Counts birds. '.repeat(5),
  });
  const layla = await newUser('ليلى', { lastName: 'عبد الرحمن' });
  const everyone = [ann.id, ben.id, layla.id];
  await server('makeContacts', everyone);
  const files = await drawFiles();
  const withFile = async (name, from, text) => ({
    from: from.id,
    text,
    file: await server('addFile', files[name]),
  });

  await server('addChat', {
    kind: 'private',
    members: [ann.id, layla.id],
    unread: { [ann.id]: 1 },
    messages: [
      { from: layla.id, text: 'رأينا الطائر ذا الحلقة الصفراء هذا الصباح!' },
    ],
  });
  await server('addChat', {
    kind: 'private',
    members: [ann.id, ben.id],
    pinnedBy: [ann.id],
    messages: [
      {
        from: ben.id,
        text: `<img src="${TRACKER}">`,
        page: { url: TRACKER, siteName: 'Site', title: 'A preview' },
        isPinned: true,
      },
      {
        from: ann.id,
        text: 'שלום! נתראה ב־9 ליד הגשר?',
        answers: -1,
        reactions: ['👍', '❤'],
      },
      {
        from: ben.id,
        ...styled(
          ['A link', { _: 'messageEntityTextUrl', url: TRACKER }],
          ' and ',
          ['a spoiler', { _: 'messageEntitySpoiler' }],
        ),
      },
      { from: ben.id, text: 'Ciao' },
    ],
  });
  await server('addChat', {
    kind: 'group',
    title: LONG_TITLE,
    about: 'One walk a week, whatever the weather.',
    members: everyone,
    messages: [
      await withFile('dawn', ben, 'From the north hide'),
      { from: layla.id, text: '🌞' },
      {
        from: ben.id,
        poll: {
          question: 'Which morning?',
          options: ['Friday, before the tide turns', 'السبت'],
        },
      },
      await withFile('counts', ann),
      await withFile('voice', layla),
    ],
  });
  const inviteHash = `tour${ann.id}`;
  await server('addChat', {
    kind: 'group',
    title: `Other ${LONG_TITLE}`,
    inviteHash,
    members: [ben.id],
  });
  return { ann, inviteHash };
}
