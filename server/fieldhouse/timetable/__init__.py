"""Creation and change of what a branch offers: programs, classes, events and spaces."""
