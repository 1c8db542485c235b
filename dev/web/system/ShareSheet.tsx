import { OWN_SCHEME } from '../../../src/utils/links';
import { changePhone } from '../phoneState';

/** A browser cannot open linnet://, so it also shows the same link's address in the preview. */
export function ShareSheet({ text }: { text: string }) {
  return (
    <div className="question" role="alertdialog" aria-label="Share">
      <b>Share</b>
      {[
        ['Link', text],
        ['Address in this preview', text.replace(OWN_SCHEME, `${origin}/`)],
      ].map(([label, value]) => (
        <label key={label}>
          {label}
          <input
            readOnly
            value={value}
            onFocus={({ target }) => target.select()}
          />
        </label>
      ))}
      <button onClick={() => changePhone({ sharedText: undefined })}>
        Done
      </button>
    </div>
  );
}
