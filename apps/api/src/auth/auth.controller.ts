import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import type { SignedIn } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import { Returns, ReturnsNoContent } from '../http/route.decorators';
import { AuthService } from './auth.service';
import { RequestCodeDto, SignedInDto, VerifyCodeDto, VerifyLinkDto } from './dto/auth.dto';

@Controller('auth')
@Access('public')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('request')
  @ReturnsNoContent()
  requestCode(@Body() body: RequestCodeDto, @Ip() ipAddress: string): Promise<void> {
    return this.authService.requestCode(body, ipAddress);
  }

  @Post('verify')
  @HttpCode(200)
  @Returns(SignedInDto)
  verifyCode(@Body() body: VerifyCodeDto, @Ip() ipAddress: string): Promise<SignedIn> {
    return this.authService.verifyCode(body, ipAddress);
  }

  @Post('verify-link')
  @HttpCode(200)
  @Returns(SignedInDto)
  verifyLink(@Body() body: VerifyLinkDto, @Ip() ipAddress: string): Promise<SignedIn> {
    return this.authService.verifyLink(body, ipAddress);
  }
}
