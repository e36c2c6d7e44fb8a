import { createContext, type Dispatch, type RefObject, type SetStateAction } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

export const KEYPAD_BAR_HEIGHT = 52;
const MARGIN = 8;
const DOCUMENT_POSITION_FOLLOWING = 4;

export interface FormField {
  frame: RefObject<View | null>;
  input?: RefObject<TextInput | null>;
}

/** The keys that a phone's number pad lacks, for the focused field. */
export interface Keypad {
  field: FormField;
  onPlus?: () => void;
  onMinus?: () => void;
}

interface Span {
  top: number;
  bottom: number;
}

// Fields come and go (a vein's, say), so their order is read from the view tree, not from mounting.
function compareOrder(a: FormField, b: FormField): number {
  const [first, second] = [a.frame.current, b.frame.current] as unknown as Node[];
  return first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1;
}

/** Knows a form's fields, moves the cursor through them, and keeps the focused or invalid one in view. */
export class FieldFocus {
  private readonly fields = new Set<FormField>();
  private readonly faulty = new Set<FormField>();
  private focused: FormField | null = null;
  private typing = false;
  private scroller: ScrollView | null = null;
  private content: View | null = null;
  private offset = 0;
  private height = 0;

  constructor(private readonly setKeypad: Dispatch<SetStateAction<Keypad | null>>) {}

  readonly attachScroller = (scroller: ScrollView | null): void => {
    this.scroller = scroller;
  };

  readonly attachContent = (content: View | null): void => {
    this.content = content;
  };

  add(field: FormField): () => void {
    this.fields.add(field);
    return () => void this.fields.delete(field);
  }

  addError(field: FormField): () => void {
    this.faulty.add(field);
    // An error caused by typing must not scroll the focused field out of view.
    void (this.typing ? this.revealFocused() : this.revealFirstError());
    return () => void this.faulty.delete(field);
  }

  focus(field: FormField): () => void {
    this.focused = field;
    this.typing = false;
    void this.revealFocused();
    return () => {
      if (this.focused === field) this.focused = null;
    };
  }

  showKeypad(keypad: Keypad): () => void {
    this.setKeypad(keypad);
    // The next field's focus may be reported before this one's blur.
    return () => this.setKeypad((shown) => (shown === keypad ? null : shown));
  }

  typed(): void {
    this.typing = true;
  }

  footerPressed(): void {
    this.typing = false;
    void this.revealFirstError();
  }

  rewind(): void {
    this.offset = 0;
    this.scroller?.scrollTo({ y: 0, animated: false });
  }

  scrolled(offset: number): void {
    this.offset = offset;
  }

  resized(height: number): void {
    this.height = height;
    void this.revealFocused();
  }

  /** Moves to the next typed field, or puts the keyboard away after the last. */
  next(from: FormField): void {
    const typedFields = [...this.fields].filter((field) => field.input?.current).sort(compareOrder);
    const following = typedFields[typedFields.indexOf(from) + 1];
    if (following) following.input?.current?.focus();
    else Keyboard.dismiss();
  }

  private async revealFocused(): Promise<void> {
    if (this.focused) this.reveal(await this.spanOf(this.focused));
  }

  private async revealFirstError(): Promise<void> {
    // Errors of one save arrive together; wait for them all.
    await Promise.resolve();
    const spans = await Promise.all([...this.faulty].map((field) => this.spanOf(field)));
    if (spans.length > 0) this.reveal(spans.reduce((first, span) => (span.top < first.top ? span : first)));
  }

  private spanOf(field: FormField): Promise<Span> {
    return new Promise((resolve) => {
      if (!this.content) return;
      field.frame.current?.measureLayout(this.content, (_left, top, _width, height) =>
        resolve({ top: top - MARGIN, bottom: top + height + MARGIN + KEYPAD_BAR_HEIGHT }),
      );
    });
  }

  private reveal({ top, bottom }: Span): void {
    if (this.height === 0) return;
    const y = Math.max(0, Math.min(top, Math.max(this.offset, bottom - this.height)));
    if (y !== this.offset) this.scroller?.scrollTo({ y, animated: false });
  }
}

export const FormFields = createContext<FieldFocus | null>(null);

/** Props for a view whose buttons must not take the focus from a field. Only browsers need them. */
export const KEEPS_FOCUS: object = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};
