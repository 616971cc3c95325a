"""Local stand-ins for outside services, which the production clients call unchanged."""
