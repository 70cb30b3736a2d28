import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/platform';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(props.value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="picker" aria-label={title} onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onConfirm(value)}>
        <h2>{title}</h2>
        <input
          type={mode}
          data-testid="date-time-picker"
          required
          value={value}
          min={minimumDate}
          max={maximumDate}
          onChange={(event) => setValue(event.target.value)}
        />
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </dialog>
  );
}
