"""Made-up accounts for development, tests and the benchmark."""
