"""Development tooling. The release server never imports this package."""
