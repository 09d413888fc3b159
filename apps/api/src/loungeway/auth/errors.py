from loungeway.core.errors import ApiError, ForbiddenError, UnauthenticatedError


class WrongCredentialsError(UnauthenticatedError):
    code = "wrongCredentials"


class AccountDisabledError(ForbiddenError):
    code = "accountDisabled"


class LoungeNotAssignedError(ForbiddenError):
    code = "loungeNotAssigned"


class LoungeNotConfiguredError(ForbiddenError):
    code = "loungeNotConfigured"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "tooManyAttempts"
