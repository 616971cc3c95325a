"""Redis is optional for correctness, so a request waits for it only briefly."""

REDIS_TIMEOUT_SECONDS = 1
