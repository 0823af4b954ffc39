package marketdata

type Handler struct{ Service *Service }
