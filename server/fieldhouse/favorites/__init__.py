"""The classes and instructors that a user has starred."""
