import type { FC } from "react";

// TODO: implement.
export const WeatherPanel: FC<{ fieldId: string }> = () => null;
