import type { TextInput } from 'react-native';

/** On a phone, a keyboard that nobody asked for would cover the choices. */
export const focusForTyping: (input: TextInput | null) => void = () => {};

/** A phone has no tab order to return to. */
export const useFocusReturn = () => {};

/** A phone cannot focus a button, so a form focuses its next invalid input. */
export const canFocusButtons: boolean = false;

/** Only a keyboard's arrows move past the edge of a list. */
export const bringIntoView: (id: string | undefined) => void = () => {};
