"""Record factories shared by the tests and the sample data. Each flushes and none commits."""
