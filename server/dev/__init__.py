"""Development tooling: entry points, fakes, factories and sample data. Not part of the wheel."""
