import { type Basis, type FormPlan, type Outcome, planForm } from '@psf/core';

/** Makes each of one form's plans once, since a new object would redraw every field. */
export function createPlanner() {
  const plans = new Map<Basis['rules'], Map<Outcome | null, FormPlan>>();
  return (basis: Basis, outcome: Outcome | null): FormPlan => {
    const byOutcome =
      plans.get(basis.rules) ?? new Map<Outcome | null, FormPlan>();
    const plan = byOutcome.get(outcome) ?? planForm(basis, outcome);
    plans.set(basis.rules, byOutcome.set(outcome, plan));
    return plan;
  };
}
