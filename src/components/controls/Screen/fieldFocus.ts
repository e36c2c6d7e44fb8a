import { createContext, type Dispatch, type RefObject, type SetStateAction } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

export const KEYPAD_BAR_HEIGHT = 52;
const MARGIN = 8;
const DOCUMENT_POSITION_FOLLOWING = 4;

export interface FormField {
  frame: RefObject<View | null>;
  input?: RefObject<TextInput | null>;
}

/** The keys that a phone's number pad lacks, for the field that has the cursor. */
export interface Keypad {
  field: FormField;
  onPlus?: () => void;
  onMinus?: () => void;
}

// Fields come and go (a vein's, say), so their order is read from the view tree, not from mounting.
function inOrder(fields: Iterable<FormField>): FormField[] {
  return [...fields].sort((a, b) => {
    const [first, second] = [a.frame.current, b.frame.current] as unknown as Node[];
    return first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1;
  });
}

/** Knows a form's fields, moves the cursor through them, and scrolls to the first error. */
export class FieldFocus {
  private readonly fields = new Set<FormField>();
  private readonly faulty = new Set<FormField>();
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
    // An error that typing brings about must not pull the cursor's field out of sight.
    if (!this.typing) void this.revealFirstError();
    return () => void this.faulty.delete(field);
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
  }

  /** Moves to the next typed field, or puts the keyboard away after the last. */
  next(from: FormField): void {
    const typedFields = inOrder([...this.fields].filter((field) => field.input?.current));
    const following = typedFields[typedFields.indexOf(from) + 1];
    if (following) following.input?.current?.focus();
    else Keyboard.dismiss();
  }

  private async revealFirstError(): Promise<void> {
    // Errors of one save arrive together; wait for them all.
    await Promise.resolve();
    const [first] = inOrder(this.faulty);
    if (!this.content) return;
    first?.frame.current?.measureLayout(this.content, (_left, top, _width, height) => {
      const inViewAt = top + height + MARGIN + KEYPAD_BAR_HEIGHT - this.height;
      const y = Math.max(0, Math.min(top - MARGIN, Math.max(this.offset, inViewAt)));
      if (y !== this.offset) this.scroller?.scrollTo({ y, animated: false });
    });
  }
}

export const FormFields = createContext<FieldFocus | null>(null);

/** Spread on a view whose buttons must leave the cursor where it is. Phones do so already; browsers need telling. */
export const KEEPS_FOCUS: object = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};
