import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectTheme } from '../redux/features/themes/themesSlice';
import { saveTheme, shareTheme } from '../redux/features/themes/themesThunks';
import { useTheme } from '../theme/useTheme';
import type { NamedPalette, Slot } from '../types/theme';
import { findNameProblem, readHex, readTheme } from '../utils/themes/form';
import { useStoreDispatch, useStoreSelector } from './store';

/** Edits a saved theme, or a new one that starts from the colours in use. */
export function useThemeForm(firstId?: string) {
  const dispatch = useStoreDispatch();
  const [id, setId] = useState(firstId);
  const saved = useStoreSelector(state => selectTheme(state, id));
  const [blank] = useState({ name: '', colors: useTheme().palette });
  const start: NamedPalette = saved ?? blank;
  const [typed, setTyped] = useState(start);
  // Each slot's last valid colour, so that the preview holds still mid-word.
  const [palette, setPalette] = useState(start.colors);
  const [isChecked, setIsChecked] = useState(false);

  function check() {
    const theme = readTheme(typed);
    setIsChecked(!theme);
    return theme;
  }

  return {
    saved,
    typed,
    palette,
    /** A button has been refused, so faults are shown even while typing. */
    isChecked,
    nameProblem: isChecked ? findNameProblem(typed.name) : undefined,
    hasChanges:
      typed.name !== start.name || !shallowEqual(typed.colors, start.colors),
    setName: (name: string) => setTyped({ ...typed, name }),
    setColour(slot: Slot, text: string) {
      setTyped(now => ({ ...now, colors: { ...now.colors, [slot]: text } }));
      const hex = readHex(text);
      if (hex) setPalette(now => ({ ...now, [slot]: hex }));
    },
    async save(applies: boolean) {
      const theme = check();
      const stored =
        theme && (await dispatch(saveTheme(theme, { id, applies })));
      if (!stored) return;
      setId(stored.id);
      setTyped(stored);
    },
    share() {
      const theme = check();
      if (theme) dispatch(shareTheme(theme));
    },
  };
}
