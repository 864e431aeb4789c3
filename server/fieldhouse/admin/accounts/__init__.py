"""Admin accounts."""
