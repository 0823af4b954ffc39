package devroutes

import "github.com/gin-gonic/gin"

func (r Routes) registerInsuranceRoutes(*gin.RouterGroup) {}
