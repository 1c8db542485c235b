/** Without the item if the list has it, and otherwise with it at the end. */
export const toggled = <Item>(list: Item[], item: Item) =>
  list.includes(item) ? list.filter(each => each !== item) : [...list, item];
