export interface StepSliderProps {
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  spokenValue: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}
