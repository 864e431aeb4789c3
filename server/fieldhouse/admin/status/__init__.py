"""The state of the worker and of outgoing mail."""
