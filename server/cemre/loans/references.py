from secrets import choice

# Without 0, 1, I, L, O and U, which are mistaken for other characters.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 10


def generate_reference() -> str:
    """Return a random drawdown reference. A counter would reveal the bank's volume."""
    return "CMR-" + "".join(choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))
