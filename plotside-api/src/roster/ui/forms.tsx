import type { ComponentChildren, ComponentProps, VNode } from 'preact';
import { usePageState } from './page-context.ts';

interface PostFormProps {
  action: string;
  /** Puts a single field and its button on one line where there is room. */
  isInline?: boolean;
  children: ComponentChildren;
}

export function PostForm({ action, isInline, children }: PostFormProps): VNode {
  return (
    <form class={isInline ? 'inline-form' : 'stack'} method="post" action={action} noValidate>
      <input type="hidden" name="_csrf" value={usePageState().csrfToken} />
      {children}
    </form>
  );
}

type FormFieldProps = ComponentProps<'input'> & { name: string; label: string; hint?: string };

/** After a refusal it shows its error and, unless it is a password, the text that was typed. */
export function FormField({ label, hint, ...input }: FormFieldProps): VNode {
  const { name } = input;
  const { refusedForm } = usePageState();
  const error = refusedForm?.error.fieldName === name ? refusedForm.error.message : undefined;
  const typedText = input.type === 'password' ? undefined : refusedForm?.values[name];
  const help = error ?? hint;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        required
        autocomplete="off"
        {...input}
        value={typedText ?? input.value}
        autofocus={Boolean(error)}
        aria-invalid={Boolean(error)}
        aria-describedby={help && `${name}-help`}
      />
      {help && (
        <small id={`${name}-help`} role={error ? 'alert' : undefined}>
          {help}
        </small>
      )}
    </div>
  );
}

/** Not `type="email"`, with which browsers rewrite an international domain as Punycode. */
export function EmailField({ autocomplete = 'off' }: { autocomplete?: string }): VNode {
  return (
    <FormField
      name="email"
      label="Email address"
      inputMode="email"
      autocapitalize="none"
      autocomplete={autocomplete}
    />
  );
}

export function DangerActions({ label, cancelPath }: { label: string; cancelPath: string }): VNode {
  return (
    <div class="actions">
      <button class="button destructive">{label}</button>
      <a class="button secondary" href={cancelPath}>
        Cancel
      </a>
    </div>
  );
}
