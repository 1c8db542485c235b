// Reports where each module of a bundle came from, and what it expects to exist.
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { parseSync, traverse } from '@babel/core';

/** Phones have only part of each of these, so their members are reported too. */
const PARTIAL = ['Intl', 'crypto', 'navigator', 'process'];

function readUses(code) {
  const [used, tested, fromReactNative] = [new Set(), new Set(), new Set()];
  traverse(parseSync(code, { configFile: false, sourceType: 'script' }), {
    ReferencedIdentifier({ node: { name }, parent, key, scope }) {
      const member =
        key === 'object' && !parent.computed && parent.property.name;
      if (member && /^_reactNative\d*$/.test(name)) fromReactNative.add(member);
      if (scope.getBinding(name) || name === 'arguments') return;
      if (parent.operator === 'typeof') tested.add(name);
      used.add(member && PARTIAL.includes(name) ? `${name}.${member}` : name);
    },
  });
  return { used: [...used], tested, fromReactNative: [...fromReactNative] };
}

export function readBundle(script) {
  const lines = readFileSync(script, 'utf8').split('\n');
  const { sections } = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  return sections.map(({ offset, map }, index) => {
    const path = relative('.', map.sources[0]);
    const code = lines
      .slice(offset.line, sections[index + 1]?.offset.line)
      .join('\n');
    const library = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1];
    return { path, library, code, ...readUses(code) };
  });
}
