// Jest has no stylesheet compiler.
