"""Creates, changes and cancels a branch's programs, classes, events and spaces."""
