// Text that is being written, both ways, with nothing of its formatting lost.
import type * as Td from 'tdlib-types';
import type { MarkedText } from '../../../types/text';

export const toMarkedText = ({
  text,
  entities,
}: Td.formattedText): MarkedText => ({
  text,
  marks: entities.map(({ offset, length, type }) =>
    type._ === 'textEntityTypeMentionName'
      ? { offset, length, userId: type.user_id }
      : { offset, length, foreign: type },
  ),
});

export const asFormattedText = ({
  text,
  marks,
}: MarkedText): Td.formattedText$Input => ({
  _: 'formattedText',
  text,
  entities: marks?.map(mark => ({
    _: 'textEntity',
    offset: mark.offset,
    length: mark.length,
    type:
      'userId' in mark
        ? { _: 'textEntityTypeMentionName', user_id: mark.userId }
        : (mark.foreign as Td.TextEntityType),
  })),
});
