import { use, type ComponentType, type ReactNode } from 'react';
import { FeaturesContext } from './feature';
import type { Slots } from './slots';

interface SlotProps<Name extends keyof Slots> {
  name: Name;
  props: Slots[Name];
}

/** Draws what each feature puts in this place, in the order of the feature list. */
export function Slot<Name extends keyof Slots>({ name, props }: SlotProps<Name>): ReactNode {
  return use(FeaturesContext).map(({ slots }, index) => {
    const Filler = slots?.[name] as ComponentType<object> | undefined;
    return Filler ? <Filler key={index} {...props} /> : null;
  });
}
