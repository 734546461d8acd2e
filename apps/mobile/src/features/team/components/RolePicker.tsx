import type { User } from "@/api/types";
import { RowGroup } from "@/components/Card";
import { RadioRow } from "@/components/RadioRow";
import { Section } from "@/components/Section";

const ROLES = [
  { role: "member", title: "Member", description: "Finds lights and sends their own quotations" },
  { role: "admin", title: "Admin", description: "Also runs the team, catalog and dashboard" },
] as const;

interface RolePickerProps {
  value: User["role"];
  onChange: (role: User["role"]) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  return (
    <Section title="Role">
      <RowGroup>
        {ROLES.map(({ role, ...text }) => (
          <RadioRow
            key={role}
            {...text}
            isSelected={role === value}
            onSelect={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
