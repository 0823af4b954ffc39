package profile

type Handler struct{ Service *Service }
