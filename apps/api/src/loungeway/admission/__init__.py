"""Admission rules as pure functions. `apps/mobile/src/domain` implements the same rules."""
