"""Base classes of the console's admins."""
