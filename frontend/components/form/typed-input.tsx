import { type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * A controlled `TextInput` that may stand in an overlay. There its `value` arrives one render after the keystroke, and
 * React Native would put the old text back in between, moving the cursor and breaking a letter that is being composed.
 */
export function TypedInput({ value, onChangeText, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const [typed, setTyped] = useState<string>();
  useLayoutEffect(() => setTyped(undefined), [typed]);

  function change(text: string): void {
    setTyped(text);
    onChangeText?.(text);
  }

  return <TextInput {...props} value={typed ?? value} onChangeText={change} />;
}
