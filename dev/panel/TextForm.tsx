import { useState } from 'react';

interface TextFormProps {
  label: string;
  placeholder: string;
  actionLabel: string;
  /** Returns an error message to refuse the text. */
  onSubmit: (text: string) => string | undefined;
}

export function TextForm({
  label,
  placeholder,
  actionLabel,
  onSubmit,
}: TextFormProps) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        setErrorMessage(onSubmit(text.trim()));
      }}
    >
      <div className="row">
        <input
          aria-label={label}
          placeholder={placeholder}
          required
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button>{actionLabel}</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </form>
  );
}
