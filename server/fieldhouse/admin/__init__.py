"""The back office, served at /admin. Each subpackage but `core` is one area of it."""
