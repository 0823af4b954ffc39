package support

type Handler struct{ Service *Service }
