"""A three-branch center for development, dated relative to today."""
