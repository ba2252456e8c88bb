# Sorts digit runs by value, so "V2" precedes "V10". Created by this app's first migration.
NATURAL_COLLATION = "natural_order"
