"""Authentication, branch scoping, forms and rendering for every back office page."""
