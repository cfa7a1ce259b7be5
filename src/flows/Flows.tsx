import { useFlowStore } from './flowStore';

/** What spans screens. Mounted once, above the navigator. */
export function Flows() {
  useFlowStore((state) => state.sheet);
  return null;
}
