"""Tasks that a branch assigns to its staff and volunteers."""
