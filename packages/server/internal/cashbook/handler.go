package cashbook

type Handler struct{ Service *Service }
