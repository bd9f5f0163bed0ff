import { useState } from "react";
import type { RegistrationReference } from "@/api/schema";

interface Selection {
  registrations: RegistrationReference[];
  isSelected: (registration: RegistrationReference) => boolean;
  addRegistrations: (registrations: RegistrationReference[]) => void;
  removeRegistrations: (registrations: RegistrationReference[]) => void;
  toggleRegistration: (registration: RegistrationReference) => void;
  clearSelection: () => void;
}

const subtractRegistrations = (
  registrations: RegistrationReference[],
  excluded: RegistrationReference[],
): RegistrationReference[] => {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return registrations.filter(({ id }) => !excludedIds.has(id));
};

/** Holds the ticked registrations, which need not be among the loaded rows. */
export const useSelection = (): Selection => {
  const [registrations, setRegistrations] = useState<RegistrationReference[]>([]);
  const selectedIds = new Set(registrations.map(({ id }) => id));

  const isSelected = ({ id }: RegistrationReference): boolean => selectedIds.has(id);
  const addRegistrations = (added: RegistrationReference[]): void =>
    setRegistrations((current) => [...subtractRegistrations(current, added), ...added]);
  const removeRegistrations = (removed: RegistrationReference[]): void =>
    setRegistrations((current) => subtractRegistrations(current, removed));

  return {
    registrations,
    isSelected,
    addRegistrations,
    removeRegistrations,
    toggleRegistration: (registration) =>
      isSelected(registration)
        ? removeRegistrations([registration])
        : addRegistrations([registration]),
    clearSelection: () => setRegistrations([]),
  };
};
